// The web build's first script holds the way to a booking. For any other signed-in route, the router gets
// LateRoute, which draws it from a script for members or from one for staff.
const path = require('node:path');

const ROUTES = path.dirname(require.resolve('../app/_layout.tsx'));
const AT_ONCE =
  /^(?!\(app\))|^\(app\)\/(_layout|book|bookings\/index|\(tabs\)\/(_layout|index|courts))\.tsx$/;

function resolveLateRoute({ originModulePath }, request) {
  if (!originModulePath.startsWith(`${ROUTES}?`)) return undefined;
  if (AT_ONCE.test(path.relative(ROUTES, request).replaceAll(path.sep, '/'))) return undefined;
  return { type: 'sourceFile', filePath: require.resolve('../src/layout/late/LateRoute.web.tsx') };
}

module.exports = { resolveLateRoute };
