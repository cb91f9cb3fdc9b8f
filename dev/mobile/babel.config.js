module.exports = require('@mileage/mobile/babel.config.js');
