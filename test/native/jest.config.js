const { moduleNameMapper } = require('jest-expo/jest-preset');

module.exports = { rootDir: '../..', roots: ['<rootDir>/test/native'], moduleNameMapper };
