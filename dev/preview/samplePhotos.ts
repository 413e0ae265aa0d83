export const SAMPLE_PHOTO_URLS = {
  Portrait: new URL('../photos/portrait.jpg', import.meta.url).href,
  Coffee: new URL('../photos/coffee.jpg', import.meta.url).href,
  'Dandelion (15.9 MP)': new URL('../photos/dandelion.jpg', import.meta.url).href,
  Street: new URL('../photos/street.jpg', import.meta.url).href,
  Dogs: new URL('../photos/dogs.jpg', import.meta.url).href,
  Skyline: new URL('../photos/skyline.jpg', import.meta.url).href,
};
