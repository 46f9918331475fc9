const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const resolveRequest = require('./tools/native/resolveRequest');

module.exports = mergeConfig(getDefaultConfig(__dirname), {resolver: {resolveRequest}});
