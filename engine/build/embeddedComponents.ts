type EmbeddedComponent = [name: string, license: string, authors: string];

/** What ships inside a package's WebAssembly, data or native build, and so has no package.json. */
export const EMBEDDED_COMPONENTS: EmbeddedComponent[] = [
  // @embedpdf/engine-runtime-wasm32
  ["PDFium", "BSD-3-Clause AND Apache-2.0", "The PDFium Authors"],
  ["Abseil", "Apache-2.0", "The Abseil Authors"],
  ["FreeType", "FTL", "The FreeType Project (www.freetype.org)"],
  ["ICU", "Unicode-3.0", "Unicode, Inc."],
  [
    "libjpeg-turbo",
    "IJG AND BSD-3-Clause",
    "The Independent JPEG Group and D. R. Commander",
  ],
  ["libpng", "libpng-2.0", "The PNG Reference Library Authors"],
  ["Little CMS", "MIT", "Marti Maria Saguer"],
  [
    "OpenJPEG",
    "BSD-2-Clause",
    "Université catholique de Louvain and contributors",
  ],
  ["Skia", "BSD-3-Clause", "Google Inc."],
  ["zlib", "Zlib", "Jean-loup Gailly and Mark Adler"],
  // tesseract.js-core and @tesseract.js-data
  [
    "Tesseract and its language data",
    "Apache-2.0",
    "Google Inc. and contributors",
  ],
  ["Leptonica", "Leptonica", "Leptonica"],
  ["LibTIFF", "libtiff", "Sam Leffler and Silicon Graphics, Inc."],
  ["libwebp", "BSD-3-Clause", "Google Inc."],
  ["GIFLIB", "MIT", "Eric S. Raymond"],
  // @neslinesli93/qpdf-wasm, @jsquash/jpeg, harfbuzzjs and scanic
  ["qpdf", "Apache-2.0", "Jay Berkenbilt and Manfred Holger"],
  [
    "MozJPEG",
    "IJG AND BSD-3-Clause",
    "The Independent JPEG Group, D. R. Commander and Mozilla",
  ],
  ["HarfBuzz", "MIT-Modern-Variant", "Behdad Esfahbod and contributors"],
  ["ONNX Runtime", "MIT", "Microsoft Corporation"],
  // @expo/vector-icons
  ["Material Design Icons", "Apache-2.0", "Pictogrammers"],
  // The module loader that Metro adds to a bundle
  ["Metro runtime", "MIT", "Meta Platforms, Inc."],
  // The Gradle and CocoaPods dependencies of react-native and of Expo's modules
  ["AndroidX", "Apache-2.0", "The Android Open Source Project"],
  ["AndroidSVG", "Apache-2.0", "Paul LeBeau, Cave Rock Software Ltd."],
  ["double-conversion", "BSD-3-Clause", "The V8 project authors"],
  ["Folly", "Apache-2.0", "Meta Platforms, Inc."],
  ["Fresco", "MIT", "Meta Platforms, Inc."],
  ["Glide", "BSD-2-Clause AND Apache-2.0 AND MIT", "Google Inc."],
  ["glog", "BSD-3-Clause", "Google Inc."],
  ["Hermes", "MIT", "Meta Platforms, Inc."],
  ["Kotlin", "Apache-2.0", "JetBrains s.r.o."],
  [
    "libavif and dav1d",
    "BSD-2-Clause",
    "Joe Drago, VideoLAN and the dav1d authors",
  ],
  ["OkHttp", "Apache-2.0", "Square, Inc."],
  ["SDWebImage", "MIT", "Olivier Poitrey and contributors"],
];
