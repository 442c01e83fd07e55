export const onboarding = {
  step: "Passo {{number}} de {{total}}",
  continue: "Continuar",
  notNow: "Agora não",
  language: {
    label: "Almádena",
    title: "As-salamu alaykum",
    text: "Os horários da sua mesquita, o Alcorão e a qibla. Escolha o seu idioma.",
  },
  analytics: {
    label: "Privacidade",
    title: "Partilhar estatísticas?",
    text: "Só o idioma e os ecrãs abertos, para melhorar a aplicação. Nunca quem é, onde está ou o que lê.",
    yes: "Sim",
    no: "Não",
  },
  notifications: {
    label: "Alertas",
    title: "Ouça o adhan a horas",
    text: "Permita as notificações para ser avisado à hora de cada oração.",
    allow: "Permitir notificações",
  },
  exactAlarms: {
    label: "Alarmes",
    title: "No minuto certo",
    text: "Sem a permissão «Alarmes e lembretes», o Android pode atrasar o adhan até uma hora.",
    allow: "Permitir alarmes exatos",
  },
  location: {
    label: "Localização",
    title: "A qibla, onde estiver",
    text: "Serve só para a qibla e para os horários fora da cidade. Nunca sai do telemóvel.",
    allow: "Permitir localização",
  },
};
