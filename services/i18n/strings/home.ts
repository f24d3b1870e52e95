export const en = {
  home: {
    chatHint: 'Ask, draft or translate',
    imageHint: 'Make a picture from words',
    recentChats: 'Recent chats',
    recentImages: 'Recent images',
    promise: 'You only pay for results',
    promiseHint: 'If a reply or an image fails, its credits come straight back. Credits never expire.',
  },
} as const;

export const es = {
  home: {
    chatHint: 'Pregunta, redacta o traduce',
    imageHint: 'Crea una imagen con palabras',
    recentChats: 'Chats recientes',
    recentImages: 'Imágenes recientes',
    promise: 'Solo pagas por los resultados',
    promiseHint: 'Si una respuesta o una imagen falla, sus créditos vuelven al instante. Los créditos no caducan.',
  },
};

export const ar = {
  home: {
    chatHint: 'اسأل أو اكتب أو ترجم',
    imageHint: 'اصنع صورة من كلمات',
    recentChats: 'أحدث المحادثات',
    recentImages: 'أحدث الصور',
    promise: 'تدفع مقابل النتائج فقط',
    promiseHint: 'إذا فشل رد أو صورة عادت نقاطه فورًا. ولا تنتهي صلاحية النقاط.',
  },
};
