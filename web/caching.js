/** The files whose address holds a hash or a version, which a browser may keep for good. */
exports.NEVER_CHANGES = /\.[0-9a-f]{8}\.\w+$|(^|\/)mediapipe-[\d.]+\//;
