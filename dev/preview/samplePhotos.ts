/** An object URL also works while the browser is offline, as a phone's library does. */
async function loadSample(fileName: string): Promise<string> {
  const response = await fetch(new URL(`../photos/${fileName}.jpg`, import.meta.url));
  return URL.createObjectURL(await response.blob());
}

export const SAMPLE_PHOTO_URLS = {
  Portrait: await loadSample('portrait'),
  Coffee: await loadSample('coffee'),
  'Dandelion (15.9 MP)': await loadSample('dandelion'),
  Street: await loadSample('street'),
  Dogs: await loadSample('dogs'),
  Skyline: await loadSample('skyline'),
};
