module.exports = require("../app/createMetroConfig.cjs")(__dirname);
