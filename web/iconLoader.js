// Cuts the icon package's list of 7,000 names to those in use.
const {usedIcons} = require('./usedIcons');

module.exports = function iconLoader() {
  return JSON.stringify(usedIcons(this));
};
