/** Set once the model is in memory. The preview fetches what a phone has bundled, so it can go offline only then. */
export const MODEL_LOADED_MARK = 'model-loaded';
