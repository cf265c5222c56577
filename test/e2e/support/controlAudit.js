const CONTROL_SELECTOR =
  'input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="switch"]';
const MIN_TARGET_SIZE = 44;

/** Describes each visible control that lacks a label or a 44-point target. */
const findControlProblems = page =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ariaLabel, offsetWidth, offsetHeight}) =>
              !ariaLabel || Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
              `label "${ariaLabel}", text "${textContent}", size ${offsetWidth}x${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );

module.exports = {findControlProblems};
