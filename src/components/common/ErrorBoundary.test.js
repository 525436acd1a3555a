import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/userActions';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';

it('renders the children again when the user retries after a render error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('render failed');
    return <AppText>Recovered</AppText>;
  }
  render(
    <ErrorBoundary renderFallback={(retry) => <Button label="Retry" onPress={retry} />}>
      <Child />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
