import { VIETNAMESE_VERB_TEMPLATES } from './vietnameseVerbs';
import type { Templates } from './types';

export const VIETNAMESE_TEMPLATES: Templates = {
  ...VIETNAMESE_VERB_TEMPLATES,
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
    tip: 'Hãy nghe chứ đừng nhìn: dùng “an” khi âm đầu là nguyên âm.',
  },
  extraArticle: {
    explanation: 'Tiếng Anh nói “{cue}” mà không có mạo từ này, nên “{wrong}” thành “{right}”.',
    tip: 'Hầu hết tên nước, ngôn ngữ, môn thể thao và bữa ăn không cần mạo từ.',
  },
  possessive: {
    explanation: 'Để cho biết “{cue}” là của ai, cần dùng sở hữu cách: “{right}”, không phải “{wrong}”.',
    tip: "'s có vai trò như chữ “của”.",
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
    tip: 'Hai cách thường dùng: I am 20 hoặc I am 20 years old.',
  },
  fixedPhrase: {
    explanation: 'Cụm này có cấu trúc cố định: “{cue}”. Vì vậy “{wrong}” thành “{right}”.',
    tip: 'Đọc liền cả cụm ba lần: “{cue}”.',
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
  missingRelativePronoun: {
    explanation:
      '“{wrong}” mở đầu phần miêu tả người đứng trước. Tiếng Việt nói liền được, còn tiếng Anh cần từ nối: “{right}”.',
    tip: 'Động từ thứ hai cần chủ ngữ thứ hai, và đó là “who”.',
  },
};
