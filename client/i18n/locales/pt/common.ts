export const common = {
  tabs: { prayer: "Oração", quran: "Alcorão", qibla: "Qibla", adhkar: "Adhkar", more: "Mais" },
  back: "Voltar",
  close: "Fechar",
  cancel: "Cancelar",
  retry: "Tentar novamente",
  loading: "A carregar",
  understood: "Entendido",
  openSettings: "Abrir definições",
  increase: "Aumentar: {{name}}",
  decrease: "Diminuir: {{name}}",
  saveFailed: "Não foi possível guardar. Verifique o espaço livre no telemóvel.",
  undo: "Anular",
  numbers: { group: "\u00A0", decimal: ",", megabytes: "{{value}} MB", gigabytes: "{{value}} GB" },
  crash: {
    title: "Algo correu mal",
    text: "Os seus dados não foram apagados. Se voltar a acontecer, verifique o espaço livre no telemóvel.",
  },
  databaseSetAside: {
    title: "Os dados guardados estavam danificados",
    text: "Não foi possível ler as suas definições, marcadores e progresso. O ficheiro danificado ficou guardado no telemóvel e a aplicação recomeçou com as predefinições. Reveja os horários e os alertas.",
  },
};
