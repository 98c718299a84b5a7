module.exports = (config) => config; // SLOT
