export const more = {
  language: "Idioma",
  theme: "Aspeto",
  themeHint: "Muda de cores no Ramadão",
  themes: { light: "Claro", dark: "Escuro", system: "Sistema" },
  hijri: "Acerto da data islâmica",
  hijriDays: "Dias",
  hijriHint:
    "Desloca o calendário Umm al-Qura. Os inícios de mês anunciados pela mesquita prevalecem sempre.",
  analytics: "Estatísticas de utilização",
  analyticsHint: "Sem identificadores nem localização",
  about: {
    title: "Sobre",
    summary: "A mesquita, os créditos e as licenças",
    tagline: "A aplicação oficial da mesquita",
    version: "Versão {{version}}",
    linkFailed: "Não foi possível abrir a ligação.",
    quran: "Textos e tipos de letra do Alcorão",
    translations: "Traduções",
    sounds: "Gravações do adhan",
    other: "Outros créditos",
    adhkar: "Os adhkar seguem o Hisn al-Muslim, de Said ibn Ali al-Qahtani.",
    modelMade:
      "As traduções e transliterações dos adhkar, os nomes das suras em português e os textos da aplicação foram traduzidos por um modelo de linguagem, que também fez a errata de El-Hayek.",
  },
  privacy: {
    title: "Privacidade",
    summary: "O que é guardado e enviado",
    stored: {
      title: "Guardado no telemóvel",
      text: "Definições, marcadores, progresso de leitura, contagens, o calendário e o áudio transferido. Não há conta. A cópia de segurança do próprio telemóvel pode incluir os seus registos, mas nunca o áudio.",
    },
    location: {
      title: "Localização",
      text: "Só se a permitir, e só com a aplicação aberta. A última posição fica fora das cópias de segurança, nunca é enviada e é apagada se retirar a permissão.",
    },
    requests: {
      title: "Pedidos à mesquita",
      text: "O calendário e as recitações vêm do armazenamento da mesquita que, como qualquer servidor, vê o seu endereço IP e o ficheiro pedido.",
    },
    analytics: {
      title: "Estatísticas",
      text: "Só com o seu consentimento: a abertura da aplicação, o idioma e o nome de cada ecrã. Sem identificador, localização ou histórico de leitura. Se as desligar em Mais, o envio para de imediato.",
    },
  },
};
