export const en = {
  failure: { banned: 'This account is banned' },
  ledger: {
    grant: 'Adjusted by support',
    store_refund: 'Pack refunded by the store',
    store_refund_reversed: 'Store refund reversed',
  },
  support: { contact: 'Contact support', accountId: 'Account ID' },
  banned: {
    title: 'Your account',
    contact: 'If you think this is a mistake, contact support and give your account ID.',
    noContact: 'If you think this is a mistake, contact the app’s support through its store page.',
    deletion: 'You can still delete your account and its data. Deleting it does not lift the ban.',
  },
} as const;

export const es = {
  failure: { banned: 'Esta cuenta está suspendida' },
  ledger: {
    grant: 'Ajuste de soporte',
    store_refund: 'Paquete reembolsado por la tienda',
    store_refund_reversed: 'Reembolso de la tienda anulado',
  },
  support: { contact: 'Contactar con soporte', accountId: 'ID de la cuenta' },
  banned: {
    title: 'Tu cuenta',
    contact: 'Si crees que es un error, contacta con soporte e indica el ID de tu cuenta.',
    noContact: 'Si crees que es un error, contacta con el soporte de la app desde su página en la tienda.',
    deletion: 'Aún puedes eliminar tu cuenta y sus datos. Eliminarla no levanta la suspensión.',
  },
};

export const ar = {
  failure: { banned: 'هذا الحساب محظور' },
  ledger: {
    grant: 'تعديل من الدعم',
    store_refund: 'باقة ردّ المتجر ثمنها',
    store_refund_reversed: 'إلغاء استرداد المتجر',
  },
  support: { contact: 'التواصل مع الدعم', accountId: 'معرّف الحساب' },
  banned: {
    title: 'حسابك',
    contact: 'إن كنت ترى أن هذا خطأ، فتواصل مع الدعم واذكر معرّف حسابك.',
    noContact: 'إن كنت ترى أن هذا خطأ، فتواصل مع دعم التطبيق من صفحته في المتجر.',
    deletion: 'ما زال بإمكانك حذف حسابك وبياناته. الحذف لا يرفع الحظر.',
  },
};
