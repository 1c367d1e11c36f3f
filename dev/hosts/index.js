// Entry point for plain Node. Jest compiles modules itself and imports ./startHosts.
require('../../scripts/registerBabel');

const { startHosts } = require('./startHosts');

module.exports = { startHosts };
