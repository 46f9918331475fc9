const base = require('../../playwright.config');

module.exports = {...base, testDir: '.', testIgnore: [], timeout: 600000, fullyParallel: true};
