// The built-ins as they are before the page's scripts run. A page can replace them, or hide them
// with a declaration of its own such as `var performance` or `class Map`. The bundler substitutes
// these exports for the globals of the same names in every module, so nothing imports this file.
export const {
  addEventListener,
  clearInterval,
  clearTimeout,
  Event,
  getComputedStyle,
  Map,
  Node,
  Promise,
  Set,
  setInterval,
  setTimeout,
} = window;

export const JSON = { parse: window.JSON.parse, stringify: window.JSON.stringify };

const getWallTimeMs = window.Date.now;
const getMonotonicTimeMs = window.performance.now.bind(window.performance);
export { getWallTimeMs as 'Date.now', getMonotonicTimeMs as 'performance.now' };
