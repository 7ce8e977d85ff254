export const NAME_TRAITS = {
  weekday: `monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays
    fridays saturdays sundays`,
  month: `january february march april may june july august september october november december`,
  festival: `christmas chuseok easter halloween lunar_new_year new_year ramadan tet thanksgiving`,
  /** A language, and the adjective of a nationality. */
  language: `arabic cantonese chinese dutch english french german greek hindi indonesian italian japanese korean
    latin mandarin portuguese russian spanish swedish thai turkish vietnamese`,
  nationality: `african american argentinian asian australian brazilian british canadian chilean colombian cuban
    egyptian european filipino indian irish mexican peruvian scottish swiss taiwanese venezuelan`,
  /** Takes no article. */
  place: `africa america argentina asia australia bangkok barcelona beijing berlin bogota bolivia boston brazil
    britain buenos_aires busan cambodia canada chicago chile china colombia cuba da_nang ecuador egypt england
    europe france germany greece hanoi ho_chi_minh_city hong_kong india indonesia ireland italy japan korea kyoto
    laos lima lisbon london madrid malaysia mexico moscow new_york new_zealand osaka paris peru portugal rio rome
    russia saigon sao_paulo scotland seoul shanghai singapore south_korea spain sweden switzerland sydney taiwan
    thailand tokyo toronto venezuela vietnam`,
  /** Takes "the". */
  definitePlace: `netherlands philippines u.k. u.s. uk united_kingdom united_states usa ussr`,
  platform: `facebook google instagram netflix spotify tiktok twitter wechat whatsapp youtube`,
  title: `dr. mr mr. mrs mrs. ms ms. mt. st.`,
};
