export const en = { banner: { video: 'video' } } as const;

export const es = { banner: { video: 'vídeo' } };

export const ar = { banner: { video: 'الفيديو' } };
