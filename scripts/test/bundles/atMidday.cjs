const { middayZone } = require('../../lib/middayZone.cjs');

// The bundles read the real date.
module.exports = () => {
  process.env.TZ = middayZone();
};
