// The package has declarations only for its full build, whose API is the same.
declare module 'hls.js/light' {
  export { default } from 'hls.js';
}
