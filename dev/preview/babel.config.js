module.exports = require('@turna/mobile/babel.config');
