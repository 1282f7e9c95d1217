/* global document */
// Runs in the browser, ahead of the app, so that the language it will start in loads beside its script.
{
  const catalogues = JSON.parse(document.currentScript.dataset.catalogues)
  const wanted = [localStorage.getItem('locale'), ...navigator.languages.map((tag) => tag.split('-')[0]), 'en']
  const href = catalogues[wanted.find((locale) => locale in catalogues)]
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }))
}
