module.exports =
  require("../../dev/createNestedProjectConfig").createAppConfig();
