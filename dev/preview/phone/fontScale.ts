/**
 * Emulates the system font scale, which react-native-web ignores. It doesn't
 * emulate `adjustsFontSizeToFit`.
 */
import isEqual from 'lodash/isEqual';
import {Dimensions, type TextProps} from 'react-native';

import type {FakeDevice} from '../../fakes/FakeDevice';

/** phone.css applies the scaled sizes to the elements that have this attribute. */
const SCALED_ATTRIBUTE = 'data-font-scaled';

/** React's record of a mounted component, which it stores on the DOM element. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Returns the nearest value of a prop that react-native-web doesn't pass to the DOM. */
function findTextProp<Name extends keyof TextProps>(
  element: Element,
  name: Name,
): TextProps[Name] {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.[name];
}

function getMultiplier(element: Element, fontScale: number): number {
  if (findTextProp(element, 'allowFontScaling') === false) {
    return 1;
  }
  // React Native reads a maximum of 0 as no maximum.
  const maxMultiplier = findTextProp(element, 'maxFontSizeMultiplier');
  return Math.min(fontScale, maxMultiplier || Infinity);
}

function showsText(element: Element): boolean {
  return (
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE)
  );
}

function scaleText(fontScale: number): void {
  document
    .querySelectorAll(`[${SCALED_ATTRIBUTE}]`)
    .forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) {
    return;
  }
  // Nested text inherits its size, so every size is read before one changes.
  const texts = [...document.body.querySelectorAll<HTMLElement>('*')]
    .filter(showsText)
    .map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    });
  for (const {element, fontSize, lineHeight} of texts) {
    const multiplier = getMultiplier(element, fontScale);
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `calc(${length} * ${multiplier})`;
    element.style.setProperty('--font-size', scaleLength(fontSize));
    element.style.setProperty('--line-height', scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Makes `Dimensions`, and so `useWindowDimensions`, report the device's font scale. */
function patchDimensions(device: FakeDevice): void {
  const {get: getBrowserSize, addEventListener: addBrowserListener} =
    Dimensions;
  let windowSize = getBrowserSize('window');

  Dimensions.get = name => {
    if (name !== 'window') {
      return getBrowserSize(name);
    }
    // `useWindowDimensions` needs the same object until a value changes.
    const size = {...getBrowserSize(name), fontScale: device.state.fontScale};
    windowSize = isEqual(size, windowSize) ? windowSize : size;
    return windowSize;
  };

  Dimensions.addEventListener = (type, handler) => {
    const subscription = addBrowserListener(type, handler);
    const unsubscribe = device.stateChanges.subscribe(() =>
      handler({
        window: Dimensions.get('window'),
        screen: Dimensions.get('screen'),
      }),
    );
    return {
      remove() {
        subscription.remove();
        unsubscribe();
      },
    };
  };
}

export function emulateFontScale(device: FakeDevice): void {
  let isUpdateScheduled = false;

  /** Scales once a frame at most, because `scaleText` reads every text's style. */
  function scheduleUpdate() {
    if (!isUpdateScheduled) {
      isUpdateScheduled = true;
      requestAnimationFrame(() => {
        isUpdateScheduled = false;
        scaleText(device.state.fontScale);
      });
    }
  }

  patchDimensions(device);
  device.stateChanges.subscribe(scheduleUpdate);
  new MutationObserver(scheduleUpdate).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
