module.exports = require("./createNestedProjectConfig").createAppConfig();
