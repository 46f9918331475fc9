// Lets Node run the app's own modules, which use extensionless ES imports.
require('@babel/register')({configFile: false, babelrc: false, plugins: ['@babel/plugin-transform-modules-commonjs']});
