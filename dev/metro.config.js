module.exports = require("./createNestedProjectConfig").createMetroConfig(
  __dirname,
);
