export const licences = {
  artwork: {
    title: '插画',
    sections: [
      {
        heading: '来自历史图谱的 424 幅插画',
        body: '插画由 Fugleramme 项目从下列历史作品中裁出并修复，以 CC BY-SA 4.0 许可提供（creativecommons.org/licenses/by-sa/4.0）。鸣枝对它们做了缩放、裁切和边缘处理，处理后的图像沿用同一许可。',
      },
    ],
  },
  model: {
    title: '识别模型',
    sections: [
      {
        heading: 'BirdNET 2.4',
        body: '由康奈尔鸟类学实验室 K. Lisa Yang 保护生物声学中心（K. Lisa Yang Center for Conservation Bioacoustics, Cornell Lab of Ornithology）与开姆尼茨工业大学（Chemnitz University of Technology）开发。他们没有参与鸣枝，也不为鸣枝背书。',
      },
      {
        heading: '许可',
        body: 'CC BY-NC-SA 4.0：署名、非商业性使用、相同方式共享（creativecommons.org/licenses/by-nc-sa/4.0）。',
      },
      {
        heading: '我们的修改',
        body: '为了在手机上更快、更小，鸣枝改写了模型的计算图，把声谱计算合并为卷积，并对权重做了量化。模型没有重新训练，修改后的模型沿用同一许可。',
      },
      {
        heading: '文献',
        body: 'Kahl, S., Wood, C. M., Eibl, M., & Klinck, H. (2021). BirdNET: A deep learning solution for avian diversity monitoring. Ecological Informatics, 61, 101236.',
      },
    ],
  },
  fonts: {
    title: '字体',
    sections: [
      { heading: '随应用附带的字体', body: '鸣枝附带下列字体中用到的字形。轻点名称可以阅读许可全文。' },
    ],
  },
  data: {
    title: '鸟名与名录',
    sections: [
      {
        heading: '鸟名',
        body: '以 BirdNET 2.4 的标签为基础（康奈尔鸟类学实验室与开姆尼茨工业大学，CC BY-NC-SA 4.0），采用 eBird/Clements 2021 分类。缺少的名称取自 OpenFauna（CC BY-SA 4.0，源自 BirdNET、康奈尔鸟类学实验室以及 Gill、Donsker 和 Rasmussen 主编的 IOC World Bird List）和 BirdNET-Pi（CC BY-NC-SA 4.0）。',
      },
      {
        heading: '中国名录',
        body: '依据郑光美主编《中国鸟类分类与分布名录》第四版（中国观鸟记录中心的鸟种表），并与《中国鸟类名录》12.0 版核对。',
      },
      {
        heading: '日本名录',
        body: '依据日本鸟学会《日本鸟类目录》修订第 8 版的衍生列表。两份名录都包括迷鸟和引入种，不表示常见程度。',
      },
      {
        heading: '科与其他声音',
        body: '科的划分取自 AVONET（Tobias 等，2022）。非鸟类声音的分类取自 BirdNET-Go 和 GBIF。',
      },
      {
        heading: '未经专家审定的部分',
        body: '部分名称的对应、少数科名、拼音校订和插画的选择由语言模型标注，未经鸟类学家审定。',
      },
    ],
  },
  libraries: {
    title: '开源软件',
    sections: [{ heading: '感谢这些项目', body: '鸣枝使用了下列开源软件。轻点名称可以阅读许可全文。' }],
  },
} as const;
