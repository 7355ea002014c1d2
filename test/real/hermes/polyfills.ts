// Builtins that React Native's Hermes has and version 0.12 lacks.
import "core-js/es/array/at";
import "core-js/es/string/at";
