import type { Templates } from './types';

export const VIETNAMESE_TEMPLATES: Templates = {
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
  quantifier: {
    explanation: '“{cue}” đếm được, nên dùng “{right}”, không phải “{wrong}”.',
    tip: 'Many cho thứ đếm được, much cho thứ phải đong đo.',
  },
  determinerNumber: {
    explanation:
      'Từ đứng trước “{cue}” phải hợp với nó về số ít hay số nhiều: “{right}”, không phải “{wrong}”.',
    tip: 'A, this, that chỉ một. These, those chỉ nhiều.',
  },
  singularNoun: {
    explanation: '“{cue}” chỉ từng cái một, nên danh từ ở số ít: “{right}”, không phải “{wrong}”.',
    tip: 'A, one, each, every đều là “một”, nên không thêm -s.',
  },
  pluralNoun: {
    explanation:
      '“{cue}” cho thấy có nhiều hơn một, nên danh từ phải ở số nhiều: “{right}”, không phải “{wrong}”. Khác với tiếng Việt, danh từ tiếng Anh đổi dạng theo số lượng.',
    tip: 'Nhiều hơn một? Hãy để danh từ cũng thể hiện điều đó.',
  },
  generalPlural: {
    explanation:
      'Sau “{cue}”, khi nói chung về thứ đếm được thì dùng số nhiều: “{right}”, không phải “{wrong}”.',
    tip: 'Thích tất cả thì thêm -s.',
  },
  uncountable: {
    explanation: 'Trong tiếng Anh, “{cue}” không đếm được nên không dùng “{wrong}”. Hãy nói “{right}”.',
    tip: 'Coi advice, homework, money như nước: some, a little, a lot of.',
  },
  uncountablePlural: {
    explanation: '“{right}” là danh từ không đếm được, nên không có dạng số nhiều “{wrong}”.',
    tip: 'Muốn đếm thì đếm từng “piece”: two pieces of advice.',
  },
  definiteArticle: {
    explanation:
      'Ở đây người nghe biết “{cue}” là cái nào, nên cần “the”: “{right}”, không phải “{wrong}”. Tiếng Việt không có mạo từ nên rất dễ bỏ sót.',
    tip: 'Cả hai đều biết là cái nào thì dùng “the”.',
  },
  indefiniteArticle: {
    explanation:
      '“{cue}” là danh từ đếm được số ít nên cần một từ như “a” hoặc “an” đi trước: “{right}”, không phải “{wrong}”. Tiếng Việt có thể bỏ “một”, tiếng Anh thì không.',
    tip: 'Danh từ đếm được số ít không bao giờ đi một mình.',
  },
  articleSound: {
    explanation: 'Âm đầu của “{cue}” quyết định mạo từ, nên dùng “{right}”, không phải “{wrong}”.',
    tip: 'Hãy nghe chứ đừng nhìn: “an” đứng trước âm nguyên âm.',
  },
  extraArticle: {
    explanation: 'Tiếng Anh nói “{cue}” mà không có mạo từ này, nên “{wrong}” thành “{right}”.',
    tip: 'Hầu hết tên nước, ngôn ngữ, môn thể thao và bữa ăn không cần mạo từ.',
  },
  possessive: {
    explanation:
      'Để cho biết “{cue}” là của ai, cần thêm dấu sở hữu vào người sở hữu: “{right}”, không phải “{wrong}”.',
    tip: "'s làm việc của chữ “của”.",
  },
  objectPronoun: {
    explanation: 'Sau “{cue}”, đại từ phải ở dạng tân ngữ: “{right}”, không phải “{wrong}”.',
    tip: 'I, he, she làm hành động. Me, him, her nhận hành động.',
  },
  subjectPronoun: {
    explanation:
      'Đây là chủ ngữ của “{cue}”, nên tiếng Anh chuẩn dùng dạng chủ ngữ: “{right}”, không phải “{wrong}”.',
    tip: 'Thử đặt riêng đại từ với động từ: I live, he lives.',
  },
  possessivePronoun: {
    explanation: 'Để nói “của ai”, tiếng Anh dùng “{cue}”, với “{right}” thay cho “{wrong}”.',
    tip: 'My, your, her đứng trước danh từ. Mine, yours, hers đứng một mình.',
  },
  relativePronoun: {
    explanation: 'Từ nối phải hợp với từ mà nó mô tả: “{cue}”, dùng “{right}” thay cho “{wrong}”.',
    tip: 'Who cho người, which cho vật, that cho cả hai.',
  },
  missingSubject: {
    explanation:
      '“{wrong}” đang thiếu chủ ngữ. Tiếng Việt có thể lược bỏ, nhưng câu tiếng Anh thì cần: “{right}”.',
    tip: 'Động từ nào cũng cần có chủ. Không có ai thì dùng “it”.',
  },
  missingObject: {
    explanation: '“{wrong}” cần có tân ngữ, kể cả khi ý đã rõ: “{right}”.',
    tip: 'Thích cái gì? Hãy trả lời bằng “it”.',
  },
  repeatedSubject: {
    explanation: 'Câu đã có chủ ngữ nên không cần thêm đại từ: “{right}”, không phải “{wrong}”.',
    tip: 'Một động từ, một chủ ngữ.',
  },
  thereIs: {
    explanation:
      'Khi “có” nghĩa là tồn tại, tiếng Anh dùng “there is” hoặc “there are”, nên “{wrong}” thành “{right}”.',
    tip: 'Ai đó có: have. Ở đâu đó có: there is, there are.',
  },
  negation: {
    explanation:
      'Trong câu phủ định, “not” đứng sau một trợ động từ như do, can hoặc be: “{right}”, không phải “{wrong}”.',
    tip: 'Not cần đúng một trợ động từ đi trước. Chưa có thì gọi do.',
  },
  doubleNegative: {
    explanation: 'Tiếng Anh chuẩn chỉ phủ định một lần: “{cue}”, dùng “{right}” thay cho “{wrong}”.',
    tip: 'Sau not, đổi no thành any.',
  },
  questionOrder: {
    explanation:
      'Trong câu hỏi với “{cue}”, trợ động từ đứng trước chủ ngữ: “{right}”, không phải “{wrong}”.',
    tip: 'Từ để hỏi, trợ động từ, chủ ngữ, động từ.',
  },
  embeddedQuestion: {
    explanation:
      'Ở đây “{cue}” mở đầu một câu hỏi nằm trong câu khác, nên giữ trật tự câu kể: “{right}”, không phải “{wrong}”.',
    tip: 'Câu hỏi nằm trong câu khác thì không đảo nữa.',
  },
  adverbPosition: {
    explanation: 'Các từ trong “{wrong}” đều đúng, nhưng tiếng Anh xếp theo thứ tự khác: “{right}”.',
    tip: 'Giữ động từ sát tân ngữ. Always đứng trước động từ thường nhưng sau be.',
  },
  doubleConjunction: {
    explanation:
      '“{cue}” đã nối hai ý rồi nên không cần từ nối thứ hai: “{right}”, không phải “{wrong}”. Tiếng Anh không dùng theo cặp như “tuy… nhưng”, “vì… nên”.',
    tip: 'Một cây cầu là đủ: although hoặc but, because hoặc so.',
  },
  extraComma: {
    explanation:
      'Tiếng Anh không đặt dấu phẩy ở đây, vì phần sau mới làm trọn ý: “{right}”, không phải “{wrong}”.',
    tip: 'Đừng ngắt giữa “I think” và điều bạn nghĩ.',
  },
  repeatedWord: {
    explanation: 'Trong “{wrong}” có một từ bị lặp. Một lần là đủ: “{right}”.',
    tip: 'Đọc to và chậm để phát hiện từ lặp.',
  },
  comparison: {
    explanation: 'Dạng so sánh đúng ở đây là “{right}”, không phải “{wrong}”.',
    tip: 'Từ ngắn thêm -er, -est. Từ dài dùng more, most. Không dùng cả hai.',
  },
  feelingAdjective: {
    explanation:
      'Một từ chỉ cảm xúc, từ kia chỉ thứ gây ra cảm xúc. Ở đây ý bạn là “{right}”, không phải “{wrong}”.',
    tip: 'Phim boring làm người xem bored.',
  },
  adverbForm: {
    explanation: 'Từ này bổ nghĩa cho động từ “{cue}” nên phải là trạng từ: “{right}”, không phải “{wrong}”.',
    tip: 'Trả lời cho “như thế nào?” thì thêm -ly. Good đổi thành well.',
  },
  adjectiveOrder: {
    explanation: 'Ngược với tiếng Việt, từ miêu tả “{cue}” đứng trước nó: “{right}”, không phải “{wrong}”.',
    tip: 'Tô màu trước, gọi tên sau: a red car.',
  },
  dependentPreposition: {
    explanation:
      'Một số từ luôn đi với giới từ riêng. Tiếng Anh nói “{cue}”, dùng “{right}” thay cho “{wrong}”.',
    tip: 'Học từ cùng giới từ của nó thành một cụm: “{cue}”.',
  },
  missingPreposition: {
    explanation:
      '“{wrong}” cần một giới từ trước “{cue}”: “{right}”. Tiếng Việt nói thẳng “nghe nhạc”, “đi chợ” nên chỗ này dễ sót.',
    tip: 'Đọc “{right}” liền như một từ.',
  },
  extraPreposition: {
    explanation: 'Ở đây tiếng Anh không cần giới từ: “{right}”, không phải “{wrong}”.',
    tip: 'Đọc vài lần, không thêm gì cả: “{cue}”.',
  },
  timePreposition: {
    explanation: 'Với mốc thời gian này ta dùng “{right}”, không phải “{wrong}”: “{cue}”.',
    tip: 'At cho giờ và night, on cho ngày, in cho tháng, năm và buổi.',
  },
  sinceOrFor: {
    explanation:
      'Khoảng thời gian đi với “for”, mốc bắt đầu đi với “since”. Ở đây dùng “{right}”, không phải “{wrong}”.',
    tip: 'For trả lời “bao lâu?”, since trả lời “từ khi nào?”.',
  },
  placePreposition: {
    explanation: 'Tiếng Anh nói “{cue}”, dùng “{right}” thay cho “{wrong}”.',
    tip: 'In là bên trong, on là bề mặt hay màn hình, at là một điểm, by là phương tiện.',
  },
  collocation: {
    explanation:
      'Động từ đi với “{cue}” là “{right}”, không phải “{wrong}”. Những cụm này không dịch từng chữ được.',
    tip: 'Học danh từ cùng động từ của nó: make a mistake, do homework, take a photo.',
  },
  similarSpelling: {
    explanation: '“{wrong}” trông hoặc nghe giống “{right}” nhưng là một từ khác. Ở đây cần “{right}”.',
    tip: 'Hãy tự đặt một câu ngắn với mỗi từ.',
  },
  similarMeaning: {
    explanation: '“{wrong}” và “{right}” dễ nhầm nhưng cách dùng khác nhau. Ở đây tiếng Anh nói “{cue}”.',
    tip: 'Nhớ cả cụm thay vì nhớ nghĩa dịch: “{cue}”.',
  },
  wordForm: {
    explanation:
      'Bạn chọn đúng họ từ rồi, nhưng vị trí này cần từ loại khác: “{right}”, không phải “{wrong}”.',
    tip: 'Học cả họ từ: success, successful, succeed.',
  },
  age: {
    explanation: 'Tiếng Anh nói tuổi bằng “be”, con số và “years old”, nên “{wrong}” thành “{right}”.',
    tip: 'Chỉ có hai cách: I am 20 hoặc I am 20 years old.',
  },
  fixedPhrase: {
    explanation: 'Cụm này có cấu trúc cố định: “{cue}”. Vì vậy “{wrong}” thành “{right}”.',
    tip: 'Đọc liền cả cụm ba lần: “{cue}”.',
  },
  irregularVerb: {
    explanation:
      'Đây là động từ bất quy tắc nên không thêm -ed như thường lệ: “{right}”, không phải “{wrong}”.',
    tip: 'Đọc động từ bất quy tắc theo nhịp: go, went, gone.',
  },
  irregularPlural: {
    explanation: 'Danh từ này có dạng số nhiều riêng: “{right}”, không phải “{wrong}”.',
    tip: 'Đếm thành tiếng: one child, two children. One person, two people.',
  },
  apostrophe: {
    explanation: '“{wrong}” là dạng viết tắt nên cần dấu nháy: “{right}”.',
    tip: 'Dấu nháy đánh dấu chỗ có chữ bị lược đi.',
  },
  spelling: {
    explanation: '“{wrong}” gần đúng rồi, nhưng phải viết là “{right}”.',
    tip: 'Nhìn “{right}”, che lại, tự viết rồi kiểm tra.',
  },
  capitalization: {
    explanation: 'Trong tiếng Anh, “{wrong}” luôn được viết hoa: “{right}”.',
    tip: 'I, thứ, tháng, địa danh và tên ngôn ngữ đều viết hoa.',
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
  missingRelativePronoun: {
    explanation:
      '“{wrong}” mở đầu phần miêu tả người đứng trước. Tiếng Việt nói liền được, còn tiếng Anh cần từ nối: “{right}”.',
    tip: 'Động từ thứ hai cần chủ ngữ thứ hai, và đó là “who”.',
  },
};
