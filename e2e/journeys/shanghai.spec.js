import { pressExactButton } from '../editorActions';
import { test } from '../previewTest';
import { enterTexts, expectCardTexts, fillFlight, saveEditor, startTrip } from './planningActions';

const timeZone = 'Asia/Shanghai';

test('a business traveller takes taxis in Shanghai, then Hong Kong', async ({ app, page }) => {
  async function addFlight(flight, directionName) {
    await app.pressButton('フライトを追加');
    await app.pressByRole('radio', directionName);
    await fillFlight(app, { departureTime: '09:00', arrivalTime: '12:00', ...flight });
    await saveEditor(page);
  }

  await test.step('enter three flights, each continuing from the last', async () => {
    await startTrip(app, '中国');
    await addFlight(
      { flightNo: 'JL81', from: 'HND', to: 'SHA', arrivalDate: '2027-05-03' },
      '行き',
    );
    await addFlight(
      { flightNo: 'CX367', to: 'HKG', departureDate: '2027-05-06', arrivalDate: '2027-05-06' },
      'その他',
    );
    await addFlight({ flightNo: 'JL26', arrivalDate: '2027-05-09' }, '帰り');
  });

  await test.step('enter two stays and a meeting', async () => {
    await pressExactButton(app, 'stays.add');
    await enterTexts(app, {
      宿の名前: 'Bund Hotel',
      現地語の名前: '外滩酒店',
      現地語の住所: '南京东路20号',
    });
    await app.pickDateTime('チェックアウト', '2027-05-06');
    await saveEditor(page);
    await pressExactButton(app, 'stays.add');
    await enterTexts(app, {
      宿の名前: 'Harbour Hotel',
      現地語の名前: '海港酒店',
      現地語の住所: '彌敦道50號',
    });
    await saveEditor(page);
    await pressExactButton(app, 'places.add');
    await enterTexts(app, {
      行き先の名前: '取引先のオフィス',
      現地語の名前: '环球金融中心',
      住所: '世纪大道100号',
    });
    await app.pickDateTime('日付', '2027-05-04');
    await app.pickDateTime('時刻', '10:00');
    await app.pressByRole('switch', app.t('places.makeCard'));
    await saveEditor(page);
  });

  await test.step('ride to the meeting and back', async () => {
    await app.openPreview({ timeZone, now: '2027-05-04T09:00+08:00' });
    await expectCardTexts(app, page, /見せる$/, ['环球金融中心', '世纪大道100号']);
    await expectCardTexts(app, page, /^宿へ$/, ['外滩酒店', '南京东路20号']);
  });

  await test.step('ride to the Hong Kong hotel with a Cantonese card', async () => {
    await app.openPreview({ timeZone, now: '2027-05-06T13:00+08:00' });
    await expectCardTexts(app, page, /^宿へ$/, ['唔該', '海港酒店']);
  });

  await test.step('ride to Hong Kong airport', async () => {
    await app.openPreview({ timeZone, now: '2027-05-09T06:30+08:00' });
    await expectCardTexts(app, page, /見せる$/, ['HKG', 'JL26']);
  });
});
