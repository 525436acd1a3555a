export const fontAssets = {
  'NotoSans-Regular': require('../../assets/fonts/NotoSans-Regular.ttf'),
  'NotoSans-Bold': require('../../assets/fonts/NotoSans-Bold.ttf'),
  'NotoSansJP-Regular': require('../../assets/fonts/NotoSansJP-Regular.ttf'),
  'NotoSansJP-Bold': require('../../assets/fonts/NotoSansJP-Bold.ttf'),
  'NotoSansSC-SemiBold': require('../../assets/fonts/NotoSansSC-SemiBold.ttf'),
  'NotoSansTC-SemiBold': require('../../assets/fonts/NotoSansTC-SemiBold.ttf'),
  'NotoSansKR-SemiBold': require('../../assets/fonts/NotoSansKR-SemiBold.ttf'),
  'NotoSansThai-Regular': require('../../assets/fonts/NotoSansThai-Regular.ttf'),
  'NotoSansThai-Bold': require('../../assets/fonts/NotoSansThai-Bold.ttf'),
};
