import type { Templates } from './types';

export const VIETNAMESE_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '“{cue}” là ngôi thứ ba số ít, nên ở thì hiện tại động từ cần dạng có -s: “{right}”, không phải “{wrong}”. Động từ tiếng Việt không đổi theo chủ ngữ nên chỗ này rất dễ quên.',
    tip: 'Gặp he, she, it là nhớ đến chữ -s.',
  },
  agreement: {
    explanation: 'Động từ phải hợp với “{cue}”, nên ta dùng “{right}”, không phải “{wrong}”.',
    tip: 'Tìm chủ ngữ trước rồi tự hỏi: một hay nhiều?',
  },
  pastTense: {
    explanation:
      '“{cue}” là thời gian đã qua, nên động từ phải ở thì quá khứ đơn: “{right}”, không phải “{wrong}”. Tiếng Việt chỉ cần từ chỉ thời gian, còn tiếng Anh đổi cả động từ.',
    tip: 'Yesterday, last và ago luôn kéo động từ về quá khứ.',
  },
  futureTense: {
    explanation: '“{cue}” chưa đến, nhưng “{wrong}” lại là dạng quá khứ. Hãy nói “{right}”.',
    tip: 'Tomorrow và next nhìn về phía trước: dùng will hoặc going to.',
  },
  presentPerfect: {
    explanation:
      '“{cue}” cho thấy việc này bắt đầu trong quá khứ và vẫn còn tiếp diễn. Tiếng Anh dùng thì hiện tại hoàn thành: “{right}”, không phải “{wrong}”.',
    tip: 'Have là cây cầu nối từ lúc đó đến bây giờ.',
  },
  willInCondition: {
    explanation:
      'Sau “{cue}”, tiếng Anh dùng thì hiện tại để nói về tương lai: “{right}”, không phải “{wrong}”.',
    tip: 'Đừng đặt will vào vế có if hoặc when.',
  },
  stativeContinuous: {
    explanation:
      'Động từ này chỉ trạng thái chứ không phải hành động đang diễn ra, nên dùng thì đơn: “{right}”, không phải “{wrong}”.',
    tip: 'Know, want và need diễn ra trong đầu nên hiếm khi thêm -ing.',
  },
  baseForm: {
    explanation:
      'Sau “{cue}”, động từ giữ dạng nguyên mẫu và không thêm gì cả: “{right}”, không phải “{wrong}”.',
    tip: 'Động từ đầu đã làm hết việc, động từ sau được nghỉ.',
  },
  participle: {
    explanation: 'Ở đây, sau “{cue}” cần quá khứ phân từ: “{right}”, không phải “{wrong}”.',
    tip: 'Học động từ theo bộ ba như see, saw, seen. Ở đây dùng dạng thứ ba.',
  },
  pastHabit: {
    explanation: 'Thói quen đã chấm dứt được nói bằng “used to”, nên “{wrong}” phải là “{right}”.',
    tip: 'Chữ d trong “used to” không nghe thấy nhưng vẫn phải viết.',
  },
  extraBe: {
    explanation: '“{cue}” đã là động từ chính nên không cần thêm “be”: “{right}”, không phải “{wrong}”.',
    tip: 'Một động từ chính là đủ: I agree, I work, it depends.',
  },
  continuous: {
    explanation:
      'Với hành động đang diễn ra, sau “{cue}” là động từ thêm -ing: “{right}”, không phải “{wrong}”.',
    tip: '“Đang” gồm hai phần: be và -ing.',
  },
  missingBe: {
    explanation:
      'Tiếng Anh cần một dạng của “be” trước “{cue}”: “{right}”, không chỉ là “{wrong}”. Tiếng Việt nói “tôi mệt” là đủ, còn tiếng Anh thì không.',
    tip: 'Be giống dấu bằng: my sister = very kind.',
  },
  purpose: {
    explanation: 'Để nói mục đích, dùng “to” và động từ: “{right}”, không phải “{wrong}”.',
    tip: 'For đi với danh từ, to đi với động từ: for milk, to buy milk.',
  },
  gerundAfterPreposition: {
    explanation:
      'Ở đây “{cue}” là giới từ, mà động từ sau giới từ phải thêm -ing: “{right}”, không phải “{wrong}”.',
    tip: 'Giới từ mở cửa, -ing bước vào.',
  },
  gerundAfterTo: {
    explanation: 'Trong “{cue}”, “to” là giới từ nên động từ thêm -ing: “{right}”, không phải “{wrong}”.',
    tip: 'Nếu nói được “to it” thì dùng -ing: I look forward to it.',
  },
  gerund: {
    explanation: 'Sau “{cue}” là động từ thêm -ing: “{right}”, không phải “{wrong}”.',
    tip: 'Học theo cặp: enjoy doing, finish doing, keep doing.',
  },
  infinitive: {
    explanation:
      'Sau “{cue}” cần “to” và động từ nguyên mẫu: “{right}”, không phải “{wrong}”. Tiếng Việt ghép thẳng “muốn đi”, còn tiếng Anh cần “to” ở giữa.',
    tip: 'To là keo dán giữa hai động từ: want to go, need to sleep.',
  },
  verbAsSubject: {
    explanation: 'Khi hành động làm chủ ngữ, động từ phải thêm -ing: “{right}”, không phải “{wrong}”.',
    tip: 'Đuôi -ing giống chữ “việc” trong “việc học”.',
  },
  parallelVerbs: {
    explanation: 'Động từ này nối với “{cue}” nên phải cùng dạng: “{right}”, không phải “{wrong}”.',
    tip: 'Các động từ nối bằng “and” mặc đồng phục.',
  },
  irregularVerb: {
    explanation:
      'Đây là động từ bất quy tắc nên không thêm -ed như thường lệ: “{right}”, không phải “{wrong}”.',
    tip: 'Đọc động từ bất quy tắc theo nhịp: go, went, gone.',
  },
  unrealPast: {
    explanation:
      '“{cue}” nói về điều không có thật, nên tiếng Anh dùng dạng quá khứ: “{right}”, không phải “{wrong}”.',
    tip: 'Xa thực tế một bước thì lùi một thì.',
  },
  wrongAuxiliary: {
    explanation:
      'Be, do và have mỗi từ có một nhiệm vụ riêng. Tiếng Anh nói “{cue}”, nên “{wrong}” thành “{right}”.',
    tip: 'Be đi với miêu tả, do đi với hành động, have đi với trải nghiệm.',
  },
} satisfies Partial<Templates>;
