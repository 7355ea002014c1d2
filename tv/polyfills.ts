// The built-ins that the shared code uses and Chromium 68 lacks.
import "core-js/es/array/at";
import "core-js/es/array/find-last";
import "core-js/es/array/find-last-index";
import "core-js/es/array/flat";
import "core-js/es/array/flat-map";
import "core-js/es/global-this";
import "core-js/es/object/from-entries";
import "core-js/es/promise/all-settled";
import "core-js/stable/queue-microtask";
