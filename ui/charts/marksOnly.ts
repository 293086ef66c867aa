/** gifted-charts draws the marks alone, in points: the frame around them holds scale and axes. */
export const marksOnly = (width: number, height: number) => ({
  width,
  height,
  maxValue: height,
  noOfSections: 1,
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  initialSpacing: 0,
  endSpacing: 0,
  // Its animations run, unseen, even when it is not animated.
  animationDuration: 0,
});
