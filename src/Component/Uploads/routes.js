const roles = ['admin'];

export default [
  {
    name: 'Upload',
    path: 'upload',
    title: 'Master upload',
    roles,
    load: () => import('./UploadScreen'),
    menu: { group: 'Masters', icon: 'file-upload-outline', order: 30 },
  },
  {
    name: 'Dispatches',
    path: 'dispatches',
    title: 'Sample dispatches',
    roles,
    load: () => import('./DispatchesScreen'),
    menu: {
      group: 'Masters',
      icon: 'truck-delivery-outline',
      label: 'Dispatches',
      order: 40,
    },
  },
];
