module.exports = require('@turna/mobile/tailwind.config');
