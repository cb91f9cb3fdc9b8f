module.exports = require('@mileage/mobile/metro.shared.js')(__dirname);
