export const en = {
  photo: {
    format: "That file's format isn't supported. Choose a JPEG or PNG photo.",
    notKept: "The photo couldn't be kept on this device. Free some space and try again.",
    cameraDenied: 'Camera access is off.',
    tooMany: 'Some photos were left out. There was room for {{most}}.',
    uploading: 'Uploading, {{percent}}%',
  },
} as const;

export const es = {
  photo: {
    format: 'El formato de ese archivo no es compatible. Elige una foto JPEG o PNG.',
    notKept: 'No se pudo guardar la foto en este dispositivo. Libera espacio e inténtalo de nuevo.',
    cameraDenied: 'El acceso a la cámara está desactivado.',
    tooMany: 'Se omitieron algunas fotos. Había sitio para {{most}}.',
    uploading: 'Subiendo, {{percent}} %',
  },
};

export const ar = {
  photo: {
    format: 'صيغة هذا الملف غير مدعومة. اختر صورة بصيغة JPEG أو PNG.',
    notKept: 'تعذّر حفظ الصورة على هذا الجهاز. أخلِ بعض المساحة وحاول مرة أخرى.',
    cameraDenied: 'الوصول إلى الكاميرا متوقف.',
    tooMany: 'لم تُضف بعض الصور. العدد المتاح كان {{most}}.',
    uploading: 'جارٍ الرفع، {{percent}}٪',
  },
};
