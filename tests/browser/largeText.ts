/** A browser has no system text size, so this does what a phone does at 200%: it reports the scale, and doubles the type. */
export const doubleTextSize = async page => {
  await page.route('**/_expo/**/*.js', async route => {
    const response = await route.fetch();
    await route.fulfill({response, body: (await response.text()).replaceAll('fontScale:1', 'fontScale:2')});
  });
  await page.addInitScript(() => {
    const enlarge = () =>
      document.querySelectorAll('div[dir], h1, input, textarea').forEach(element => {
        const {fontSize, lineHeight, fontFamily} = getComputedStyle(element);
        if (fontFamily.includes('Lato') && !element.closest('[role=tab]') && !element.style.getPropertyPriority('font-size')) {
          element.style.setProperty('font-size', `${parseFloat(fontSize) * 2}px`, 'important');
          element.style.setProperty('line-height', `${parseFloat(lineHeight) * 2}px`, 'important');
          element.querySelectorAll('span').forEach(span => (span.style.fontSize = span.style.lineHeight = 'inherit'));
        }
      });
    new MutationObserver(enlarge).observe(document, {childList: true, subtree: true});
  });
};
