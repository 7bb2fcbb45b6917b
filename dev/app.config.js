const { getConfig } = require('expo/config');

module.exports = getConfig(`${__dirname}/..`, { skipPlugins: true }).exp;
