/** The BCP 47 tags that `POST /translate` accepts as `target`. */
export const TRANSLATION_LANGUAGE_TAGS: readonly string[] = `
  af ak am ar as ay az ba be bg bm bn bo br bs ca ceb co cs cy da de dv ee el en eo es et eu
  fa fi fil fo fr fy ga gd gl gn gu ha haw he hi hr ht hu hy id ig is it ja jv ka kk km kn ko
  ku ky la lb lg ln lo lt lv mg mi mk ml mn mr ms mt my ne nl no ny oc om or pa pl ps pt pt-BR
  qu ro ru rw sa sd si sk sl sm sn so sq sr st su sv sw ta te tg th ti tk tn tr ts tt ug uk
  ur uz vi wo xh yi yo yue zh-Hans zh-Hant zu
`
  .trim()
  .split(/\s+/);
