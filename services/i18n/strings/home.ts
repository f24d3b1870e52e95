export const en = {
  home: {
    chatHint: 'Ask, draft or translate',
    imageHint: 'Make a picture from words',
    ask: 'Ask anything',
    send: 'Ask',
    example: {
      explain: 'Explain how vaccines work',
      email: 'Write an email to move a meeting',
      plan: 'Plan three days in Lisbon',
      maths: 'Solve x² − 5x + 6 = 0',
    },
    recent: 'Recent',
    promise: 'You only pay for results',
    promiseHint: 'If something fails, its credits come straight back. Credits never expire.',
  },
} as const;

export const es = {
  home: {
    chatHint: 'Pregunta, redacta o traduce',
    imageHint: 'Crea una imagen con palabras',
    ask: 'Pregunta lo que quieras',
    send: 'Preguntar',
    example: {
      explain: 'Explica cómo funcionan las vacunas',
      email: 'Escribe un correo para mover una reunión',
      plan: 'Planea tres días en Lisboa',
      maths: 'Resuelve x² − 5x + 6 = 0',
    },
    recent: 'Recientes',
    promise: 'Solo pagas por los resultados',
    promiseHint: 'Si algo falla, sus créditos vuelven al instante. Los créditos no caducan.',
  },
};

export const ar = {
  home: {
    chatHint: 'اسأل أو اكتب أو ترجم',
    imageHint: 'اصنع صورة من كلمات',
    ask: 'اسأل عن أي شيء',
    send: 'اسأل',
    example: {
      explain: 'اشرح كيف تعمل اللقاحات',
      email: 'اكتب رسالة لتأجيل اجتماع',
      plan: 'خطّط لثلاثة أيام في لشبونة',
      maths: 'اشرح كيف أحل معادلة تربيعية',
    },
    recent: 'الأحدث',
    promise: 'تدفع مقابل النتائج فقط',
    promiseHint: 'إذا فشل شيء عادت نقاطه فورًا. ولا تنتهي صلاحية النقاط.',
  },
};
