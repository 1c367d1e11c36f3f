// Lets a Node script require the app's ES modules, compiled as Metro compiles them.
require('@babel/register')({ cwd: require('path').join(__dirname, '..') });
