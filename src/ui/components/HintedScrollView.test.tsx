import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/renderScreen';
import { HintedScrollView } from './HintedScrollView';

jest.mock('./Icon', () => ({ Icon: () => null }));

function renderScrollView({ viewportHeight, contentHeight }) {
  renderScreen(<HintedScrollView testID="scroll-view" />, null);
  const scrollView = screen.getByTestId('scroll-view');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
  return scrollView;
}

test('content that fits has no hint', () => {
  renderScrollView({ viewportHeight: 200, contentHeight: 200 });

  expect(screen.queryByTestId('scroll-hint')).toBeNull();
});

test('content that overflows has a hint', () => {
  renderScrollView({ viewportHeight: 200, contentHeight: 300 });

  expect(screen.getByTestId('scroll-hint')).toBeVisible();
});

test('scrolling to the end removes the hint', () => {
  const scrollView = renderScrollView({ viewportHeight: 200, contentHeight: 300 });

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 100 } } });

  expect(screen.queryByTestId('scroll-hint')).toBeNull();
});
