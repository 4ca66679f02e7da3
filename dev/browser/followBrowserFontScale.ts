import { Dimensions, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE_PX = 16;
const SCALED_CLASS_NAME = 'scaled-text';
/** Matches the elements of `Text` and `TextInput`, including nested `Text`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] :is(span, a)';

interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
}

/** react-native-web writes neither scaling prop to the DOM, so they are read from React's tree. */
function getRootFiber(): Fiber {
  const [, container] = Object.entries(document.getElementById('root') ?? {}).find(([key]) =>
    key.startsWith('__reactContainer$'),
  ) as [string, { stateNode: { current: Fiber } }];
  return container.stateNode.current;
}

/** Sets the variables that `preview.css` applies, from each element's unscaled style. */
function setTextVariables({ memoizedProps, stateNode, child }: Fiber, parentScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier } = memoizedProps ?? {};
  const scale = allowFontScaling ? Math.min(parentScale, maxFontSizeMultiplier ?? Infinity) : 1;
  if (stateNode instanceof HTMLElement && stateNode.matches(TEXT_SELECTOR)) {
    const { fontSize, lineHeight } = getComputedStyle(stateNode);
    stateNode.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    stateNode.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
  }
  for (let fiber = child; fiber; fiber = fiber.sibling) setTextVariables(fiber, scale);
}

function scaleText(fontScale: number): void {
  const { classList } = document.documentElement;
  classList.remove(SCALED_CLASS_NAME);
  if (fontScale === 1) return;
  setTextVariables(getRootFiber(), fontScale);
  classList.add(SCALED_CLASS_NAME);
}

/** Applies the root font size as a phone applies its text size. react-native-web ignores it. */
export function followBrowserFontScale(): void {
  let fontScale = 1;
  const updateFontScale = (): void => {
    const { fontSize } = getComputedStyle(document.documentElement);
    fontScale = parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE_PX;
    Dimensions.get('window').fontScale = fontScale;
    // Waits for the render that the new `fontScale` causes.
    requestAnimationFrame(() => setTimeout(() => scaleText(fontScale)));
  };
  updateFontScale();
  // Runs before the listeners of `useWindowDimensions`, which are added later.
  Dimensions.addEventListener('change', updateFontScale);
  new MutationObserver(() => {
    if (fontScale !== 1) scaleText(fontScale);
  }).observe(document.body, { childList: true, subtree: true });
}
