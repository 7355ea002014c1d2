module.exports =
  require("../../dev/createNestedProjectConfig").createMetroConfig(__dirname);
