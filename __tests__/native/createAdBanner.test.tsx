import {fireEvent, render, screen} from '@testing-library/react-native';
import {createAdBanner} from '../../src/native/createAdBanner';

/** Returns the names of the callbacks that the banner has called. */
function renderAdBanner(adTagUrl: string): string[] {
  const AdBanner = createAdBanner(adTagUrl);
  const calls: string[] = [];
  render(
    <AdBanner
      style={null}
      onLoad={() => calls.push('onLoad')}
      onError={() => calls.push('onError')}
    />,
  );
  return calls;
}

it('renders nothing without an ad tag URL', () => {
  renderAdBanner('');

  expect(screen.toJSON()).toBeNull();
});

it('passes the ad tag URL to the native view', () => {
  renderAdBanner('https://ads.test/tag');

  expect(screen.root).toHaveProp('adTagUrl', 'https://ads.test/tag');
});

it.each([
  ['adLoad', 'onLoad'],
  ['adError', 'onError'],
])('maps the native event %s to %s', (eventName, expectedCallback) => {
  const calls = renderAdBanner('https://ads.test/tag');

  fireEvent(screen.root, eventName);

  expect(calls).toEqual([expectedCallback]);
});
