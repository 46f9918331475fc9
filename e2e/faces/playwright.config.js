const base = require('../../playwright.config');

module.exports = {...base, testDir: '.', testIgnore: [], fullyParallel: true};
