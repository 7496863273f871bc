import fc from 'fast-check';

// Shrinking a failure can take minutes. To shrink one, pass `endOnFailure: false`.
fc.configureGlobal({endOnFailure: true});
