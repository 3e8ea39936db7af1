export default {
  top: { position: 'sticky', top: 0, zIndex: 2 },
  left: { position: 'sticky', left: 0, zIndex: 1 },
};
