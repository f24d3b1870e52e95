export const en = {
  paid: {
    price: '{{action}} · {{cost}}',
    free: 'Free',
    retryAt: 'You can try again from {{moment}}.',
    unreachable: "Can't reach the server",
    unreachableHint: 'The app keeps checking. If this fails, your credits come back.',
    refundNews: '{{what}}: {{outcome}}. {{refund}}.',
  },
  outcome: {
    failed: 'Try again.',
    blocked: "This request can't be generated",
    stopped: 'Stopped',
    truncated: 'The reply reached its length limit.',
    refunded_one: '{{count}} credit refunded',
    refunded_other: '{{count}} credits refunded',
    unknown: "This version of the app can't show how this ended.",
  },
  reason: {
    service: 'The AI service failed.',
    timeout: 'It took too long.',
    cut_off: 'The answer was cut off.',
    restart: 'The server restarted.',
    blocked: "The AI service's safety filter refused it. Try other words.",
  },
} as const;

export const es = {
  paid: {
    price: '{{action}} · {{cost}}',
    free: 'Gratis',
    retryAt: 'Puedes volver a intentarlo a partir de: {{moment}}.',
    unreachable: 'No se puede conectar con el servidor',
    unreachableHint: 'La app sigue comprobándolo. Si falla, recuperarás tus créditos.',
    refundNews: '{{what}}: {{outcome}}. {{refund}}.',
  },
  outcome: {
    failed: 'Inténtalo de nuevo.',
    blocked: 'Esta solicitud no se puede generar',
    stopped: 'Detenido',
    truncated: 'La respuesta alcanzó su longitud máxima.',
    refunded_one: '{{count}} crédito devuelto',
    refunded_many: '{{count}} créditos devueltos',
    refunded_other: '{{count}} créditos devueltos',
    unknown: 'Esta versión de la app no puede mostrar cómo terminó.',
  },
  reason: {
    service: 'El servicio de IA falló.',
    timeout: 'Tardó demasiado.',
    cut_off: 'La respuesta se cortó.',
    restart: 'El servidor se reinició.',
    blocked: 'El filtro de seguridad del servicio de IA lo rechazó. Prueba con otras palabras.',
  },
};

export const ar = {
  paid: {
    price: '{{action}} · {{cost}}',
    free: 'مجانًا',
    retryAt: 'يمكنك المحاولة مجددًا ابتداءً من {{moment}}.',
    unreachable: 'تعذّر الوصول إلى الخادم',
    unreachableHint: 'يواصل التطبيق التحقق. وإن فشل الطلب يعود إليك رصيدك.',
    refundNews: '{{what}}: {{outcome}}. {{refund}}.',
  },
  outcome: {
    failed: 'حاول مرة أخرى.',
    blocked: 'لا يمكن إنشاء هذا الطلب',
    stopped: 'تم الإيقاف',
    truncated: 'بلغ الرد الحد الأقصى للطول.',
    refunded_zero: 'أُعيدت {{count}} نقطة',
    refunded_one: 'أُعيدت نقطة واحدة',
    refunded_two: 'أُعيدت نقطتان',
    refunded_few: 'أُعيدت {{count}} نقاط',
    refunded_many: 'أُعيدت {{count}} نقطة',
    refunded_other: 'أُعيدت {{count}} نقطة',
    unknown: 'لا يستطيع هذا الإصدار من التطبيق عرض النتيجة.',
  },
  reason: {
    service: 'تعطلت خدمة الذكاء الاصطناعي.',
    timeout: 'استغرق الأمر وقتًا أطول من اللازم.',
    cut_off: 'انقطعت الإجابة.',
    restart: 'أُعيد تشغيل الخادم.',
    blocked: 'رفضه مرشّح الأمان في خدمة الذكاء الاصطناعي. جرّب صياغة أخرى.',
  },
};
