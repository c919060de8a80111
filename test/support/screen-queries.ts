import {
  getDefaultNormalizer,
  screen,
  within,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const normalizeText = getDefaultNormalizer();

const SCAN_STATE_PATTERN = /^(Pending|Resolved|Not found|Error)$/;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** Returns the visible texts that match `pattern`, in display order. */
export function getTexts(pattern, container = screen) {
  return container
    .queryAllByText(pattern)
    .map(text => normalizeText(text.children.join('')));
}

/** Returns the rows on Recent, in display order. */
export function getScanRows() {
  return screen.queryAllByRole('button', { name: SCAN_STATE_PATTERN });
}

/** Avatars are hidden from screen readers, so the default queries skip their contents. */
export function queryPhoto(element = screen.root) {
  return within(element).queryByTestId('remote-image', {
    includeHiddenElements: true,
  });
}

export function getSignInBrowser() {
  return screen.getByTestId('sign-in-browser');
}

/** Returns the nearest opaque `backgroundColor` of `element` or its ancestors. */
export function getBackgroundColor(element) {
  const { backgroundColor } = StyleSheet.flatten(element.props.style) ?? {};
  return /^#[\dA-F]{6}$/i.test(backgroundColor)
    ? backgroundColor
    : getBackgroundColor(element.parent);
}

export function queryFlag(rowName) {
  return within(getButton(rowName)).queryByLabelText('Flagged');
}
